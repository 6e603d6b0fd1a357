import { motion } from '@rafta/tokens';
import { clamp } from 'es-toolkit';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { DrawnPage } from './DrawnPage';

interface Props {
  pdf: PDFDocumentProxy;
  page: number;
  width: number;
  height: number;
  onPageChange: (page: number) => void;
  onTap: () => void;
}

const ZOOM = 2;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, PageUp: -1, ArrowRight: 1, PageDown: 1 };
const STRIP: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  userSelect: 'none',
};
const SLOT: CSSProperties = {
  position: 'absolute',
  display: 'flex',
  overflow: 'auto',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

/** All pages side by side, of which only the open one and its neighbours exist. */
export function PageStrip({ pdf, page, width, height, onPageChange, onTap }: Props): ReactElement {
  const strip = useRef<HTMLDivElement>(null);
  const pendingTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [zoomed, setZoomed] = useState<number>();
  const pageInView = (): number => Math.round((strip.current?.scrollLeft ?? 0) / width) + 1;

  function turnTo(wanted: number): void {
    const next = clamp(wanted, 1, pdf.numPages);
    if (next !== page) onPageChange(next);
  }

  const follow = useEffectEvent(() => {
    if (pageInView() !== page) strip.current?.scrollTo({ left: (page - 1) * width });
  });
  useLayoutEffect(() => follow(), [page]);

  const near = [page, page + 1, page - 1].filter((number) => number >= 1 && number <= pdf.numPages);
  return (
    <div
      ref={strip}
      role="document"
      tabIndex={0}
      style={{ ...STRIP, width }}
      onScroll={() => turnTo(pageInView())}
      onKeyDown={(event) => {
        const step = KEY_STEPS[event.key];
        if (!step) return;
        event.preventDefault();
        turnTo(page + step);
      }}
      onClick={({ detail: clicks }) => {
        clearTimeout(pendingTap.current);
        if (clicks === 2) setZoomed(zoomed === page ? undefined : page);
        else pendingTap.current = setTimeout(onTap, motion.hold);
      }}
    >
      <div style={{ width: pdf.numPages * width, height }} />
      {near.map((number) => {
        const zoom = number === zoomed ? ZOOM : 1;
        const place = { left: (number - 1) * width, top: 0, width, height };
        return (
          <div key={number} aria-hidden={number !== page} style={{ ...SLOT, ...place }}>
            <DrawnPage pdf={pdf} number={number} width={width * zoom} height={height * zoom} />
          </div>
        );
      })}
    </div>
  );
}
