import { normalizeSearchText } from "@utaori/japanese/search-text"

export interface MatchableLyricFile {
  fileName: string
  title?: string | null
  artist?: string | null
}

export interface MatchableTrack {
  originalFileName?: string | null
  title: string
  artist?: string | null
}

/** Null marks a key that several tracks have. */
type TrackIndex<Track> = Map<string, Track | null>

const AUDIO_EXTENSION_PATTERN = /\.[a-z\d]{2,5}$/i
const LYRIC_EXTENSION_PATTERN = /(?:\.(?:a?lrc|e?s?lrc|ttml|xml|json|kra|txt)){1,2}$/i
const SEPARATOR_PATTERN = /[\s_\-‐-―.,'’"“”・、。]+/g

function createKey(text: string | null | undefined): string {
  const normalizedText = normalizeSearchText(text ?? "").trim()
  return normalizedText.replace(SEPARATOR_PATTERN, "") || normalizedText
}

function createTagKey({ title, artist }: Omit<MatchableLyricFile, "fileName">): string {
  const titleKey = createKey(title)
  return titleKey && `${titleKey}\n${createKey(artist)}`
}

function getAudioStem({ originalFileName }: MatchableTrack): string {
  return (originalFileName ?? "").replace(AUDIO_EXTENSION_PATTERN, "")
}

function indexTracks<Track>(
  tracks: readonly Track[],
  getKeys: (track: Track) => string[]
): TrackIndex<Track> {
  const index: TrackIndex<Track> = new Map()
  for (const track of tracks) {
    for (const key of new Set(getKeys(track))) index.set(key, index.has(key) ? null : track)
  }
  index.delete("")
  return index
}

/**
 * Returns the track of each file, by index, or null. The first of these that any track satisfies
 * decides: the audio file's name, the file's title and artist tags, and a file name that spells out
 * the track's title. If several tracks satisfy it and the tags do not pick one, there is no match.
 */
export function matchLyricFilesToTracks<Track extends MatchableTrack>(
  files: readonly MatchableLyricFile[],
  tracks: readonly Track[]
): (Track | null)[] {
  const byExactStem = indexTracks(tracks, (track) => [normalizeSearchText(getAudioStem(track))])
  const byStem = indexTracks(tracks, (track) => [createKey(getAudioStem(track))])
  const byTags = indexTracks(tracks, (track) => [createTagKey(track)])
  const byTitle = indexTracks(tracks, ({ title }) => [createKey(title)])
  const bySpelledName = indexTracks(tracks, (track) => {
    const [title = "", artist = ""] = [track.title, track.artist].map(createKey)
    return [title, artist + title, title + artist]
  })

  function findByTags(file: MatchableLyricFile): Track | null | undefined {
    if (!createKey(file.artist)) return byTitle.get(createKey(file.title))
    const tagKey = createTagKey(file)
    return byTags.get(byTags.has(tagKey) ? tagKey : createTagKey({ title: file.title }))
  }

  return files.map((file) => {
    const stem = file.fileName.replace(LYRIC_EXTENSION_PATTERN, "")
    const stemKey = createKey(stem)
    const stemMatch = byExactStem.get(normalizeSearchText(stem)) ?? byStem.get(stemKey)
    if (stemMatch) return stemMatch
    const tagMatch = findByTags(file)
    if (tagMatch !== undefined || stemMatch === null) return tagMatch ?? null

    const nameMatch = bySpelledName.get(stemKey)
    const artistKeys = [file.artist, nameMatch?.artist].map(createKey).filter(Boolean)
    return new Set(artistKeys).size > 1 ? null : (nameMatch ?? null)
  })
}
