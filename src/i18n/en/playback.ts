export const playback = {
  play: "Play",
  pause: "Pause",
  next: "Next track",
  previous: "Previous track",
  shuffle: "Shuffle",
  repeat: {
    off: "Repeat: off",
    all: "Repeat: all",
    one: "Repeat: this song",
  },
  position: "Song position",
  speed: "Playback speed",
  slower: "Slower",
  faster: "Faster",
  openPlayer: "Open player: {{title}}",
  unplayable: "“{{title}}” couldn’t be played",
} as const
