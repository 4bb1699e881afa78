import { isEqual } from "es-toolkit/predicate"
import type { AudioMetadata } from "expo-audio"

import type { AudioEngine, Playlist, PlaylistStatus } from "@/services/audio-engine"

import type { ClockSample } from "./clock"
import type { QueueDirection } from "./queue"

const STATUS_INTERVAL_MS = 200
const LOCK_SCREEN_OPTIONS = {
  showNextTrack: true,
  showPreviousTrack: true,
  showSeekForward: false,
  showSeekBackward: false,
}

export interface PlaylistItem {
  trackId: string
  uri: string
}

export interface PlaylistListener {
  /** The playlist moved on its own: by auto-advance or by a lock-screen command. */
  onTrackChange(trackId: string, direction: QueueDirection): void
  onPlayingChange(isPlaying: boolean): void
  onClockSample(sample: ClockSample): void
  onFinish(): void
  /** The playlist moved past an unplayable item. */
  onSkip(trackId: string): void
  /** The playlist stopped at an unplayable item. On Android it must then be replaced. */
  onError(trackId: string | undefined): void
}

/** Owns one expo-audio playlist, and hides how it differs between iOS and Android. */
export class PlaylistAdapter {
  readonly playlist: Playlist
  private readonly listener: PlaylistListener
  private readonly subscription: { remove(): void }
  /** Mirrors the playlist's sources. */
  private trackIds: string[] = []
  private currentIndex = 0
  private isLoading = false
  private deferredSeekMs: number | null = null
  private activeSeekCount = 0
  private seekedAtMs = 0
  private metadata: AudioMetadata = {}
  private isOnLockScreen = false

  constructor(audioEngine: AudioEngine, listener: PlaylistListener) {
    this.listener = listener
    this.playlist = audioEngine.createPlaylist({ updateInterval: STATUS_INTERVAL_MS })
    this.subscription = this.playlist.addListener("playlistStatusUpdate", (status) =>
      this.handleStatus(status)
    )
  }

  /** Replaces the playlist with `items` and selects the last of them, paused. */
  load(items: readonly PlaylistItem[]): void {
    this.playlist.clear()
    this.trackIds = []
    items.forEach((item) => this.append(item))
    this.startLoading(items.length - 1)
    if (this.currentIndex > 0) this.playlist.skipTo(this.currentIndex)
  }

  unload(): void {
    this.load([])
    this.playlist.setActiveForLockScreen(false)
    this.isOnLockScreen = false
  }

  /** Edits only the tail, because on iOS any other edit restarts the current item. */
  setUpcomingItems(items: readonly PlaylistItem[]): void {
    const firstIndex = this.currentIndex + 1
    const mismatchIndex = items.findIndex(
      (item, index) => item.trackId !== this.trackIds[firstIndex + index]
    )
    const keptCount = mismatchIndex === -1 ? items.length : mismatchIndex
    while (this.trackIds.length > firstIndex + keptCount) {
      this.trackIds.pop()
      this.playlist.remove(this.trackIds.length)
    }
    items.slice(keptCount).forEach((item) => this.append(item))
  }

  /** Moves to the adjacent item if it is `trackId`, and returns whether it was. */
  skipToAdjacent(direction: QueueDirection, trackId: string): boolean {
    if (this.trackIds[this.currentIndex + direction] !== trackId) return false
    this.startLoading(this.currentIndex + direction)
    this.playlist.skipTo(this.currentIndex)
    return true
  }

  play(): void {
    if (!this.isOnLockScreen)
      this.playlist.setActiveForLockScreen(true, this.metadata, LOCK_SCREEN_OPTIONS)
    this.isOnLockScreen = true
    this.playlist.play()
  }

  pause(): void {
    this.playlist.pause()
    // On iOS, pause emits no status.
    this.refreshStatus()
  }

  async seekTo(positionMs: number): Promise<void> {
    if (this.isLoading) {
      this.deferredSeekMs = positionMs
      return
    }
    this.activeSeekCount += 1
    try {
      await this.playlist.seekTo(positionMs / 1000)
    } finally {
      this.activeSeekCount -= 1
      this.seekedAtMs = Date.now()
    }
    this.refreshStatus()
  }

  setMetadata(metadata: AudioMetadata): void {
    if (isEqual(metadata, this.metadata)) return
    this.metadata = metadata
    if (this.isOnLockScreen) this.playlist.updateLockScreenMetadata(metadata)
  }

  /** Blocks on Android's main thread, so it must not run on every frame. */
  refreshStatus(): void {
    if (this.trackIds.length > 0) this.handleStatus(this.playlist.currentStatus)
  }

  /** Returns null while the item loads or seeks. Blocks like `refreshStatus`. */
  readPositionMs(): number | null {
    if (this.isLoading || this.activeSeekCount > 0) return null
    const { currentTime } = this.playlist
    return Number.isFinite(currentTime) ? currentTime * 1000 : null
  }

  dispose(): void {
    this.trackIds = []
    this.subscription.remove()
    this.playlist.destroy()
    this.playlist.release()
  }

  private append({ trackId, uri }: PlaylistItem): void {
    this.trackIds.push(trackId)
    this.playlist.add({ uri })
  }

  private startLoading(index: number): void {
    this.currentIndex = index
    this.isLoading = true
    this.deferredSeekMs = null
  }

  /** Events are asynchronous, so one can describe the playlist as it was before an edit. */
  private isStale(status: PlaylistStatus): boolean {
    if (status.trackCount !== this.trackIds.length) return true
    return (
      status.currentIndex !== this.currentIndex &&
      status.currentIndex !== this.playlist.currentIndex
    )
  }

  private handleStatus(status: PlaylistStatus): void {
    const trackId = this.trackIds[status.currentIndex]
    if (status.error) return this.listener.onError(trackId)
    const skippedTrackId = this.trackIds[status.skippedIndex ?? -1]
    if (skippedTrackId !== undefined) this.listener.onSkip(skippedTrackId)

    if (trackId === undefined || this.isStale(status)) return
    if (status.didJustFinish) return this.listener.onFinish()

    if (status.currentIndex !== this.currentIndex) {
      const direction = status.currentIndex > this.currentIndex ? 1 : -1
      this.startLoading(status.currentIndex)
      this.listener.onTrackChange(trackId, direction)
      return this.refreshStatus()
    }

    const { deferredSeekMs } = this
    this.deferredSeekMs = null
    if (status.isLoaded) this.isLoading = false
    if (deferredSeekMs !== null) void this.seekTo(deferredSeekMs)
    else if (this.activeSeekCount === 0) this.reportProgress(status)
  }

  private reportProgress(eventStatus: PlaylistStatus): void {
    // An event that arrives just after a seek can predate it.
    const followsSeek = Date.now() - this.seekedAtMs < STATUS_INTERVAL_MS
    const status = followsSeek ? this.playlist.currentStatus : eventStatus
    // While buffering, `playing` is true on Android and false on iOS.
    const isReady = status.isLoaded && !status.isBuffering
    if (Number.isFinite(status.currentTime)) {
      this.listener.onClockSample({
        positionMs: status.currentTime * 1000,
        receivedAtMs: Date.now(),
        rate: status.playbackRate,
        isAdvancing: isReady && status.playing,
      })
    }
    if (isReady) this.listener.onPlayingChange(status.playing)
  }
}
