@import "tailwindcss";
@import "uniwind";
@import "heroui-native/styles";

@theme {
  --font-sans: "Inter";
}

@layer base {
  .hero-text {
    font-family: var(--font-sans);
  }

  .input__input {
    font-family: var(--font-sans);
  }
}

@layer theme {
  :root {
    @variant light {
      --background: #ffffff;
      --foreground: #18181b;
      --surface: #ffffff;
      --surface-secondary: #efeff0;
      --overlay: #ffffff;
      --backdrop: #00000066;
      --default: #f4f4f5;
      --muted: #6b6b74;
      --accent: #2563eb;
      --danger: #dc2626;
      --segment: #ffffff;
      --overlay-shadow: 0 0 0 1px rgba(0, 0, 0, 0.08), 0 8px 28px 0 rgba(0, 0, 0, 0.16);
      --border: #e4e4e7;
      --surface-shadow: 0 0 0 1px rgba(0, 0, 0, 0.06), 0 2px 6px 0 rgba(0, 0, 0, 0.04);
    }

    @variant dark {
      --background: #09090b;
      --foreground: #fcfcfc;
      --surface: #18181b;
      --surface-secondary: #232325;
      --overlay: #18181b;
      --backdrop: #00000099;
      --default: #27272a;
      --muted: #a1a1aa;
      --accent: #3b82f6;
      --danger: #ef4444;
      --segment: #ffffff2e;
      --overlay-shadow: 0 0 0 1px rgba(255, 255, 255, 0.12), 0 8px 28px 0 rgba(0, 0, 0, 0.4);
      --border: #27272a;
      --surface-shadow: 0 0 0 1px rgba(255, 255, 255, 0.04);
    }
  }
}
