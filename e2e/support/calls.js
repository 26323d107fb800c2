import { getControl, openScreen, pressButton } from './actions.js';
import { expect } from './test.js';

/** Opens the camera check of `booking`. The page's latest RTCPeerConnection becomes `window.peerConnection`. */
export async function openLobby(page, booking) {
  await openScreen(page, 'Booking', { bookingId: booking.id });
  await page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnection = this;
      }
    };
  });
  await pressButton(page, 'Join call');
  await expect(getControl(page, 'button', 'Join now')).toBeEnabled();
  return page;
}

function getInboundStatistics(page) {
  return page.evaluate(async () => {
    const report = (await window.peerConnection?.getStats()) ?? new Map();
    const streams = [...report.values()].filter(
      ({ type }) => type === 'inbound-rtp',
    );
    return {
      framesDecoded:
        streams.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0,
      audioEnergy:
        streams.find(({ kind }) => kind === 'audio')?.totalAudioEnergy ?? 0,
    };
  });
}

/** Waits until each of `pages` has decoded video frames and non-silent audio on its latest connection. */
export async function expectMediaReceived(pages) {
  for (const page of pages) {
    await expect
      .poll(async () => {
        const { framesDecoded, audioEnergy } = await getInboundStatistics(page);
        return { hasVideo: framesDecoded > 0, hasAudio: audioEnergy > 0 };
      })
      .toEqual({ hasVideo: true, hasAudio: true });
  }
}
