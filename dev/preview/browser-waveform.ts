/** Enough for peaks, and a fifth of the memory that the file's own rate would need. */
const SAMPLE_RATE = 8000

/** Decodes with Web Audio what the waveform-decoder module decodes on a phone. */
export async function decodePeaksInBrowser(
  fileUri: string,
  peaksPerSecond: number
): Promise<Uint8Array> {
  const encodedAudio = await (await fetch(fileUri)).arrayBuffer()
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(encodedAudio)
  const peaks = new Uint8ClampedArray(Math.ceil(audio.duration * peaksPerSecond))
  for (let channelIndex = 0; channelIndex < audio.numberOfChannels; channelIndex++) {
    audio.getChannelData(channelIndex).forEach((sample, sampleIndex) => {
      const peakIndex = Math.floor((sampleIndex * peaksPerSecond) / SAMPLE_RATE)
      peaks[peakIndex] = Math.max(peaks[peakIndex] ?? 0, Math.abs(sample) * 255)
    })
  }
  return new Uint8Array(peaks.buffer)
}
