import { parseFile } from 'music-metadata';
import { BusinessRuleError } from '../../lib/errors.js';

const MAX_DURATION_SECONDS = 48 * 60 * 60;
const PARSER_OPTIONS = {
  duration: true,
  estimateDuration: true,
  skipCovers: true,
  maxMemoryAllocation: 16 * 1024 * 1024,
};

// The formats that both ExoPlayer (Android) and AVPlayer (iOS) play, as music-metadata names them.
const PLAYABLE_FORMATS = [
  { fileExtension: 'mp3', container: /^MPEG$/, codec: /Layer 3$/ },
  {
    fileExtension: 'm4a',
    container: /M4[AB]|mp4|iso|3gp/,
    codec: /^MPEG-4\/AAC$/,
  },
  { fileExtension: 'aac', container: /^ADTS/, codec: /^AAC$/ },
  { fileExtension: 'wav', container: /^WAVE$/, codec: /^PCM$/ },
];

async function readFormat(filePath) {
  try {
    return (await parseFile(filePath, PARSER_OPTIONS)).format;
  } catch (error) {
    throw new BusinessRuleError(
      'AUDIO_UNREADABLE',
      `File cannot be parsed as audio (${error.name})`,
    );
  }
}

/** Validates the tracks of the file at `filePath`. Returns `{ fileExtension, durationSeconds }` or throws. */
export async function inspectAudio(filePath) {
  const { container, codec, duration, hasVideo } = await readFormat(filePath);
  if (hasVideo) {
    throw new BusinessRuleError(
      'AUDIO_HAS_VIDEO',
      `File in container ${container} has a video track`,
    );
  }
  const playableFormat = PLAYABLE_FORMATS.find(
    format => format.container.test(container) && format.codec.test(codec),
  );
  if (codec && !playableFormat) {
    throw new BusinessRuleError(
      'AUDIO_CODEC_UNSUPPORTED',
      `Codec ${codec} in container ${container} does not play on both Android and iOS`,
      { codec },
    );
  }
  const hasValidDuration = duration > 0 && duration <= MAX_DURATION_SECONDS;
  if (!playableFormat || !hasValidDuration) {
    throw new BusinessRuleError(
      'AUDIO_UNREADABLE',
      `File has no audio track of at most ${MAX_DURATION_SECONDS} seconds`,
    );
  }
  return {
    fileExtension: playableFormat.fileExtension,
    durationSeconds: Math.max(1, Math.round(duration)),
  };
}
