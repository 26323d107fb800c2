export const FakeAudioPlayer = null;
