import { readingOrder, type PageLine } from '@rafta/logic/writing';
import { useRef, useState } from 'react';
import { recogniseLines } from '@/device/textRecognition';

type RecognitionState =
  | { step: 'start' | 'blank' | 'failed' }
  | { step: 'reading'; uri: string }
  | { step: 'choosing'; lines: PageLine[] };

export function useTextRecognition(): [RecognitionState, (uri: string) => Promise<void>] {
  const [reading, setReading] = useState<RecognitionState>({ step: 'start' });
  const latest = useRef<string>(undefined);

  async function read(uri: string): Promise<void> {
    latest.current = uri;
    setReading({ step: 'reading', uri });
    const lines = await recogniseLines(uri).then(readingOrder, () => null);
    if (latest.current !== uri) return;
    setReading(lines?.length ? { step: 'choosing', lines } : { step: lines ? 'blank' : 'failed' });
  }

  return [reading, read];
}
