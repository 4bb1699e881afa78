import {
  type AudioMode,
  type AudioPlaylist,
  type AudioPlaylistOptions,
  type AudioPlaylistStatus,
  createAudioPlaylist,
  setAudioModeAsync,
} from "expo-audio"

/** Both fields are missing from expo-audio's type. See the expo-audio patch in patches/. */
export interface PlaylistStatus extends AudioPlaylistStatus {
  /** The index of an unplayable source that the playlist has moved past. */
  skippedIndex?: number
  /** Set when the playlist has stopped at an unplayable source. */
  error?: { message: string }
}

/** The subset of expo-audio's `AudioPlaylist` that the app uses. */
export interface Playlist extends Pick<
  AudioPlaylist,
  | "currentIndex"
  | "currentStatus"
  | "currentTime"
  | "loop"
  | "playbackRate"
  | "play"
  | "pause"
  | "seekTo"
  | "skipTo"
  | "add"
  | "remove"
  | "clear"
  | "setActiveForLockScreen"
  | "updateLockScreenMetadata"
  | "destroy"
  | "release"
> {
  addListener(
    eventName: "playlistStatusUpdate",
    listener: (status: PlaylistStatus) => void
  ): { remove(): void }
}

export interface AudioEngine {
  setAudioMode(mode: Partial<AudioMode>): Promise<void>
  createPlaylist(options: AudioPlaylistOptions): Playlist
}

export const expoAudioEngine: AudioEngine = {
  setAudioMode: setAudioModeAsync,
  createPlaylist: createAudioPlaylist,
}
