export const AudioPlayer = null;
