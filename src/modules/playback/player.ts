import { clamp } from "es-toolkit/math"

import { i18n } from "@/i18n/i18n"
import type { Settings } from "@/modules/settings-store/schema"
import { useSettingsStore } from "@/modules/settings-store/store"
import { checkTrackAvailability } from "@/modules/tracks/actions"
import type { Track } from "@/modules/tracks/schema"
import { getTrack } from "@/modules/tracks/store"
import type { Playlist } from "@/services/audio-engine"
import type { Services } from "@/services/services"
import { showErrorToast } from "@/ui/toast"

import {
  applyClockSample,
  type ClockSample,
  createStoppedAnchor,
  getClockPositionMs,
} from "./clock"
import { PlaylistAdapter, type PlaylistItem } from "./playlist-adapter"
import { PlayQueue, type QueueDirection } from "./queue"
import { usePlaybackStore } from "./store"

/** Tracks kept in the native playlist on each side of the current one, for the lock screen. */
const PRELOADED_TRACK_COUNT = 10
const RESTART_THRESHOLD_MS = 3000

const { getState, setState } = usePlaybackStore

/** Plays the queue and publishes its state to `usePlaybackStore`. */
export class Player {
  private readonly services: Services
  private readonly onPlaylistCreate: (playlist: Playlist) => void
  private readonly queue: PlayQueue
  private adapter: PlaylistAdapter
  private isAutoAdvanceEnabled = true

  constructor(services: Services, onPlaylistCreate: (playlist: Playlist) => void) {
    this.services = services
    this.onPlaylistCreate = onPlaylistCreate
    this.queue = new PlayQueue((trackId) => {
      const track = getTrack(trackId)
      return track && checkTrackAvailability(services, track) ? track : undefined
    })
    this.adapter = this.createAdapter()
    setState(usePlaybackStore.getInitialState())
  }

  /** Makes `trackIds` the queue and loads `trackId`, paused, unless it is the current track. */
  setQueue(trackIds: readonly string[], trackId: string): void {
    setState({ queueTrackIds: trackIds })
    this.resetQueue(trackId)
    const track = this.queue.getPlayableTrack(trackId)
    if (track?.id === getState().currentTrackId) this.updatePlaylist()
    else this.stopAtTrack(track ?? this.queue.getNearestTrack(trackId, 1))
  }

  play(): void {
    if (getState().currentTrackId === null) return
    setState({ isPlaying: true })
    this.adapter.play()
  }

  pause(): void {
    this.adapter.pause()
    setState({ isPlaying: false })
  }

  seekTo(requestedMs: number): void {
    const track = this.getCurrentTrack()
    if (!track) return
    const positionMs = clamp(requestedMs, 0, track.durationMs)
    setState({ clockAnchor: createStoppedAnchor(positionMs) })
    void this.adapter.seekTo(positionMs)
  }

  /** Toward the previous track, it restarts the current one unless that has just begun. */
  skip(direction: QueueDirection): void {
    const { currentTrackId } = getState()
    if (currentTrackId === null) return
    if (direction === -1 && this.readPositionMs() > RESTART_THRESHOLD_MS) return this.seekTo(0)

    const track = this.queue.getNearestTrack(currentTrackId, direction)
    if (track && this.adapter.skipToAdjacent(direction, track.id)) this.startTrack(track)
    else this.loadTrack(track)
  }

  /** Reads the exact position. It blocks on Android, so it must not run on every frame. */
  readPositionMs(): number {
    const { clockAnchor } = getState()
    const positionMs = this.adapter.readPositionMs()
    if (positionMs === null) return getClockPositionMs(clockAnchor, Date.now())
    return this.getAudiblePositionMs({ ...clockAnchor, positionMs })
  }

  /** While disabled, the current track never changes, and it pauses at 0 after it ends. */
  setAutoAdvanceEnabled(isEnabled: boolean): void {
    this.isAutoAdvanceEnabled = isEnabled
    this.updatePlaylist()
  }

  refreshStatus(): void {
    this.adapter.refreshStatus()
  }

  applySettings(settings: Settings, previous: Settings): void {
    if (settings.speed !== previous.speed) this.adapter.playlist.playbackRate = settings.speed
    const { currentTrackId } = getState()
    const hasShuffleChanged = settings.isShuffleEnabled !== previous.isShuffleEnabled
    if (hasShuffleChanged && currentTrackId !== null) this.resetQueue(currentTrackId)
    if (hasShuffleChanged || settings.repeatMode !== previous.repeatMode) this.updatePlaylist()
  }

  /** Brings the playlist in line with the library and the queue, without interrupting playback. */
  updatePlaylist(): void {
    const { currentTrackId } = getState()
    if (currentTrackId === null) return
    const track = getTrack(currentTrackId)
    if (!track) return this.skipUnplayableTrack(currentTrackId)

    const isLooping = this.isAutoAdvanceEnabled && useSettingsStore.getState().repeatMode === "one"
    this.adapter.playlist.loop = isLooping ? "single" : "none"
    this.adapter.setUpcomingItems(this.getAdjacentItems(track.id, 1))
    this.adapter.setMetadata({
      title: track.title,
      artist: track.artist,
      albumTitle: track.album ?? undefined,
      artworkUrl:
        track.coverUri === null ? undefined : this.services.fileStore.getUri(track.coverUri),
    })
  }

  dispose(): void {
    this.adapter.dispose()
  }

  private createAdapter(): PlaylistAdapter {
    const adapter = new PlaylistAdapter(this.services.audioEngine, {
      onTrackChange: (trackId, direction) => this.handleTrackChange(trackId, direction),
      onPlayingChange: (isPlaying) => setState({ isPlaying }),
      onClockSample: (sample) => {
        const audibleSample = { ...sample, positionMs: this.getAudiblePositionMs(sample) }
        setState({ clockAnchor: applyClockSample(getState().clockAnchor, audibleSample) })
      },
      onFinish: () => this.stopAtTrack(this.getCurrentTrack()),
      onSkip: (trackId) => this.reportDamagedTrack(trackId),
      onError: (trackId) => this.handleError(trackId),
    })
    adapter.playlist.playbackRate = useSettingsStore.getState().speed
    this.onPlaylistCreate(adapter.playlist)
    return adapter
  }

  private getAudiblePositionMs({ positionMs, rate, isAdvancing }: ClockSample): number {
    const latencyMs = this.services.equalizer.getLatencyMs(
      useSettingsStore.getState().equalizerBandsDb
    )
    return isAdvancing ? positionMs - latencyMs * rate : positionMs
  }

  private handleTrackChange(trackId: string, direction: QueueDirection): void {
    if (!this.isAutoAdvanceEnabled) return this.loadTrack(this.getCurrentTrack())
    if (!this.queue.getPlayableTrack(trackId)) {
      return this.loadTrack(this.queue.getNearestTrack(trackId, direction))
    }
    setState({ currentTrackId: trackId, clockAnchor: createStoppedAnchor(0) })
    this.updatePlaylist()
  }

  private handleError(failedTrackId: string | undefined): void {
    this.adapter.dispose()
    this.adapter = this.createAdapter()
    if (failedTrackId !== undefined) this.reportDamagedTrack(failedTrackId)
    if (failedTrackId === getState().currentTrackId) this.skipUnplayableTrack(failedTrackId)
    else this.loadTrack(this.getCurrentTrack())
  }

  private reportDamagedTrack(trackId: string): void {
    this.queue.markDamaged(trackId)
    const track = getTrack(trackId)
    if (track) showErrorToast(i18n.t("playback.unplayable", { title: track.title }))
  }

  /** Continues with the next track, or stops at the first one if the queue has ended. */
  private skipUnplayableTrack(trackId: string): void {
    const nextTrack = this.queue.getNearestTrack(trackId, 1)
    if (this.getAdjacentItems(trackId, 1).length > 0) this.loadTrack(nextTrack)
    else this.stopAtTrack(nextTrack)
  }

  private stopAtTrack(track: Track | undefined): void {
    setState({ isPlaying: false })
    this.loadTrack(track)
  }

  private loadTrack(track: Track | undefined): void {
    if (track) {
      this.adapter.load([...this.getAdjacentItems(track.id, -1).reverse(), this.createItem(track)])
      this.startTrack(track)
    } else {
      this.adapter.unload()
      setState({ currentTrackId: null, isPlaying: false, clockAnchor: createStoppedAnchor(0) })
    }
  }

  private startTrack(track: Track): void {
    setState({ currentTrackId: track.id, clockAnchor: createStoppedAnchor(0) })
    this.updatePlaylist()
    if (getState().isPlaying) this.adapter.play()
  }

  private resetQueue(currentTrackId: string): void {
    const { isShuffleEnabled } = useSettingsStore.getState()
    this.queue.reset(getState().queueTrackIds, currentTrackId, isShuffleEnabled)
  }

  private getCurrentTrack(): Track | undefined {
    const { currentTrackId } = getState()
    return currentTrackId === null ? undefined : getTrack(currentTrackId)
  }

  private getAdjacentItems(trackId: string, direction: QueueDirection): PlaylistItem[] {
    const count = this.isAutoAdvanceEnabled ? PRELOADED_TRACK_COUNT : 0
    const isWrapping = useSettingsStore.getState().repeatMode !== "off"
    const tracks = this.queue.getAdjacentTracks(trackId, direction, { count, isWrapping })
    return tracks.map((track) => this.createItem(track))
  }

  private createItem(track: Track): PlaylistItem {
    return { trackId: track.id, uri: this.services.fileStore.getUri(track.fileUri) }
  }
}
