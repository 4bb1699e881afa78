export const about = {
  title: "About",
  version: "Version",
  contact: "Contact",
  linkFailed: "No app on this phone can open that link",
  privacy: {
    title: "Privacy",
    device: {
      title: "Your music stays on your phone",
      body: "Audio files never leave this device. Lyrics and timings leave it only when you export, back up or publish them. The dictionary works offline.",
    },
    tracking: {
      title: "No ads, no tracking",
      body: "Utaori has no ads or analytics. It doesn’t report what you play or look up.",
    },
    account: {
      title: "Signing in is optional",
      body: "With Google or Apple sign-in, we keep an anonymous ID and a generated handle. We never ask for your name or e-mail address.",
    },
    server: {
      title: "What our server keeps",
      body: "Your favorites, your reports and the lyrics you publish, which other members see with your handle. Searches aren’t saved. To limit abuse, requests are counted for about an hour under a scrambled form of your ID or IP address.",
    },
    translation: {
      title: "Translate on web",
      body: "It sends only the text you chose to Google Translate, where Google’s privacy policy applies.",
    },
    deletion: {
      title: "Deleting your data",
      body: "Delete online data in Settings removes your account, favorites, reports and published lyrics. Uninstalling removes the songs and lyrics you added to Utaori.",
    },
  },
  credits: {
    title: "Credits",
    dictionaryTitle: "Dictionary",
    dictionary:
      "Meanings and kanji readings come from the EDICT and KANJIDIC files, © James William Breen and the Electronic Dictionary Research and Development Group (EDRDG). They are used under the Group’s license, Creative Commons Attribution-ShareAlike. Utaori reformats and indexes them, and shares the result under the same license.",
    readingsTitle: "Readings",
    ipadic:
      "Lyrics are split into words with IPADIC, © 2000–2003 Nara Institute of Science and Technology. Many of its entries come from ICOT Free Software.",
    ipadicNotice: "IPADIC notice",
    corpora:
      "Readings are tuned on an adaptation of the JSUT labels by Tomoki Koriyama and others (CC BY-SA 4.0), with text from Wikipedia (CC BY-SA 3.0) and the Tanaka Corpus (CC BY 2.0), and on ROHAN4600 (CC0) and the ITA corpus (public domain).",
    sampleTitle: "Sample song",
    sample:
      "The words, music and cover were made for Utaori, and the voices are synthesized. The backing uses Frank Wen’s Fluid R3 soundfont (MIT license), and the cover uses Noto Serif CJK JP (SIL Open Font License 1.1).",
    links: {
      edict: "JMdict/EDICT project",
      kanjidic: "KANJIDIC project",
      edrdgLicense: "EDRDG license",
      creativeCommons: "CC BY-SA 3.0",
      jsut: "JSUT labels",
    },
  },
  licenses: {
    title: "Open-source licenses",
    filter: "Filter by name",
    source: "Source",
    noText: "The full license is published with this package’s source.",
    noMatchTitle: "No matches",
    noMatchMessage: "Try another part of the name.",
    failedTitle: "Couldn’t load the licenses",
    failedMessage: "Free up some space and try again.",
  },
} as const
