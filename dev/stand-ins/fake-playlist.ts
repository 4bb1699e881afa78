import type {
  AudioLockScreenOptions,
  AudioMetadata,
  AudioPlaylistLoopMode,
  AudioSource,
} from "expo-audio"

import type { Playlist, PlaylistStatus } from "@/services/audio-engine"

const BUFFERING_DURATION_MS = 20

export interface FakePlaylistOptions {
  platform: "ios" | "android"
  updateIntervalMs: number
  /** Returns null for a damaged file. */
  getDurationMs: (uri: string) => number | null
}

/** Plays silence on the `Date.now()` clock, with the behaviors of expo-audio on each platform. */
export class FakePlaylist implements Playlist {
  uris: string[] = []
  currentIndex = 0
  loop: AudioPlaylistLoopMode = "none"
  lockScreen: { metadata?: AudioMetadata; options?: AudioLockScreenOptions } | null = null
  isPlaying = false
  private readonly options: FakePlaylistOptions
  private readonly listeners = new Set<(status: PlaylistStatus) => void>()
  private readonly pendingStatuses: PlaylistStatus[] = []
  private readonly statusTimer: ReturnType<typeof setInterval>
  private bufferingTimer: ReturnType<typeof setTimeout> | undefined
  private state: "loading" | "seeking" | "ready" | "ended" | "failed" = "ended"
  private rate = 1
  private anchor = { positionMs: 0, timeMs: 0 }

  constructor(options: FakePlaylistOptions) {
    this.options = options
    this.statusTimer = setInterval(() => this.handleTick(), options.updateIntervalMs)
  }

  get positionMs(): number {
    const elapsedMs = this.isPlaying && this.state === "ready" ? Date.now() - this.anchor.timeMs : 0
    return this.anchor.positionMs + elapsedMs * this.rate
  }

  get currentTime(): number {
    return this.isIos && this.state === "loading" ? NaN : this.positionMs / 1000
  }

  get playbackRate(): number {
    return this.rate
  }

  set playbackRate(rate: number) {
    this.setPosition(this.positionMs)
    this.rate = rate
  }

  get currentStatus(): PlaylistStatus {
    const isBuffering = this.state === "loading" || this.state === "seeking"
    return {
      id: "fake",
      currentIndex: this.currentIndex,
      trackCount: this.uris.length,
      currentTime: this.currentTime,
      duration: (this.durationMs ?? 0) / 1000,
      playing: this.isPlaying && (this.state === "ready" || (isBuffering && !this.isIos)),
      isBuffering,
      isLoaded: this.state === "ready" || (this.state === "seeking" && this.isIos),
      playbackRate: this.rate,
      muted: false,
      volume: 1,
      loop: this.loop,
      didJustFinish: false,
    }
  }

  play(): void {
    this.setPosition(this.positionMs)
    this.isPlaying = true
    this.emitStatus()
  }

  pause(): void {
    this.setPosition(this.positionMs)
    this.isPlaying = false
    if (!this.isIos) this.emitStatus()
  }

  /** A pause by the lock screen, a focus loss or unplugged headphones. The app sees only a status. */
  pauseFromSystem(): void {
    this.pause()
    this.emitStatus()
  }

  async seekTo(seconds: number): Promise<void> {
    // On Android the promise resolves when the seek is issued, and on iOS when it completes.
    this.startBuffering("seeking", seconds * 1000)
    if (this.isIos) await new Promise((resolve) => setTimeout(resolve, BUFFERING_DURATION_MS))
  }

  skipTo(index: number): void {
    if (index < 0 || index >= this.uris.length) return
    this.currentIndex = index
    this.startBuffering("loading", 0)
  }

  add(source: AudioSource): void {
    this.uris.push((source as { uri: string }).uri)
    if (this.uris.length === 1) this.skipTo(0)
    this.emitStatus()
  }

  remove(index: number): void {
    this.uris.splice(index, 1)
    const isRestarting = this.isIos ? index <= this.currentIndex : index === this.currentIndex
    if (index < this.currentIndex) this.currentIndex -= 1
    if (isRestarting) this.skipTo(this.currentIndex)
    this.emitStatus()
  }

  clear(): void {
    this.pause()
    clearTimeout(this.bufferingTimer)
    this.uris = []
    this.currentIndex = 0
    if (this.state !== "failed") this.state = "ended"
    this.emitStatus({ didJustFinish: !this.isIos })
  }

  setActiveForLockScreen(
    isActive: boolean,
    metadata?: AudioMetadata,
    options?: AudioLockScreenOptions
  ): void {
    this.lockScreen = isActive ? { metadata, options } : null
  }

  updateLockScreenMetadata(metadata: AudioMetadata): void {
    if (this.lockScreen) this.lockScreen.metadata = metadata
  }

  addListener(_eventName: string, listener: (status: PlaylistStatus) => void): { remove(): void } {
    this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }

  destroy(): void {
    this.lockScreen = null
  }

  release(): void {
    this.isPlaying = false
    clearInterval(this.statusTimer)
    clearTimeout(this.bufferingTimer)
  }

  private get isIos(): boolean {
    return this.options.platform === "ios"
  }

  private get hasNextItem(): boolean {
    return this.currentIndex < this.uris.length - 1
  }

  private get durationMs(): number | null {
    return this.options.getDurationMs(this.uris[this.currentIndex] ?? "")
  }

  private setPosition(positionMs: number): void {
    this.anchor = { positionMs, timeMs: Date.now() }
  }

  private startBuffering(state: "loading" | "seeking", positionMs: number): void {
    if (this.state === "failed") return
    this.state = state
    this.setPosition(positionMs)
    this.emitStatus()
    clearTimeout(this.bufferingTimer)
    this.bufferingTimer = setTimeout(() => this.finishBuffering(), BUFFERING_DURATION_MS)
  }

  /** A damaged file is skipped during playback. Otherwise it makes the playlist unusable. */
  private finishBuffering(): void {
    if (this.durationMs !== null) {
      this.setPosition(this.positionMs)
      this.state = "ready"
      this.emitStatus()
    } else if (this.isPlaying && this.loop !== "single" && this.hasNextItem) {
      this.skipTo(this.currentIndex + 1)
      this.emitStatus({ skippedIndex: this.currentIndex - 1 })
    } else {
      this.state = "failed"
      this.emitStatus({ error: { message: "Source error" } })
    }
  }

  private handleTick(): void {
    if (!this.isPlaying || this.state !== "ready") return
    if (this.positionMs < (this.durationMs ?? 0)) return this.emitStatus()
    if (this.loop === "single") return this.startBuffering("seeking", 0)
    if (this.hasNextItem) return this.skipTo(this.currentIndex + 1)
    this.state = "ended"
    this.emitStatus({ didJustFinish: true })
  }

  /** The status is captured now and delivered later, in order, as a native event is. */
  private emitStatus(overrides?: Partial<PlaylistStatus>): void {
    this.pendingStatuses.push({ ...this.currentStatus, ...overrides })
    setTimeout(() => {
      for (const status of this.pendingStatuses.splice(0)) {
        this.listeners.forEach((listener) => listener(status))
      }
    }, 0)
  }
}
