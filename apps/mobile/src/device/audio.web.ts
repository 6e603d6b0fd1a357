import type { Loop } from './audio';

const addresses = import.meta.glob<string>('../../assets/sounds/*.mp3', {
  query: '?url',
  import: 'default',
  eager: true,
});

let player: HTMLAudioElement | undefined;

async function start(audio: HTMLAudioElement): Promise<void> {
  try {
    if (audio === player) await audio.play();
  } catch (error) {
    if (audio !== player) return;
    if ((error as DOMException).name !== 'NotAllowedError') throw error;
    // A browser stays silent until the reader has touched the page.
    await new Promise((touched) => addEventListener('pointerup', touched, { once: true }));
    await start(audio);
  }
}

export async function playLoop(loop: Loop | null): Promise<void> {
  player?.pause();
  player = undefined;
  if (!loop) return;
  player = new Audio(addresses[`../../assets/sounds/${loop.mix}.mp3`]);
  player.loop = true;
  player.title = loop.title;
  await start(player);
}
