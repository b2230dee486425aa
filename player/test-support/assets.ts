export const SVG_IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" width="7" height="7"/>';

/** Returns five seconds of silence as an 8-bit mono WAV file. */
export function createWavFile(): Buffer {
  const sampleRate = 8_000;
  const samples = Buffer.alloc(5 * sampleRate, 128);
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per sample
  header.writeUInt16LE(8, 34); // Bits per sample
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
