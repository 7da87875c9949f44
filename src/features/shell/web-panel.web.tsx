import { usePathname } from 'expo-router';
import { useEffect, useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { radius, useTheme } from '@/ui/theme';
import { goBack, returnToMap } from './navigation';
import './web-panel.css';

const SIDE_PANEL = { width: 420, margin: 12 };
export const SIDE_PANEL_REACH = SIDE_PANEL.width + SIDE_PANEL.margin;
/** Pixels of drag that close a sheet, or open it fully. */
const DRAG_THRESHOLD = 70;

interface WebPanelProps {
  isOpen: boolean;
  isWide: boolean;
  /** Of the window's height, for a sheet that leaves the map in sight. */
  share: number | undefined;
  children: ReactNode;
}

/** A panel at the left of a wide window; in a narrow one, a sheet that can be dragged. */
export function WebPanel({ isOpen, isWide, share, children }: WebPanelProps) {
  const theme = useTheme();
  const panel = useKeyboardAccess(isOpen);
  const [drag, setDrag] = useState<{ startY: number; offset: number } | null>(null);
  const [isExpanded, setExpanded] = useState(false);
  if (!isOpen && isExpanded) setExpanded(false);
  const isPartial = share !== undefined && !isExpanded;

  const handle = {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({ startY: event.clientY, offset: 0 });
    },
    onPointerMove: (event: PointerEvent) => drag && setDrag({ ...drag, offset: event.clientY - drag.startY }),
    onLostPointerCapture() {
      if (drag && drag.offset > DRAG_THRESHOLD) returnToMap();
      if (drag && drag.offset < -DRAG_THRESHOLD) setExpanded(true);
      setDrag(null);
    },
  };

  const frame = isWide
    ? { inset: SIDE_PANEL.margin, width: SIDE_PANEL.width, borderRadius: radius.sheet }
    : {
        inset: 'auto 0 0',
        height: `calc(${isPartial ? `${share * 100}%` : '100% - 20px'} - ${drag?.offset ?? 0}px)`,
        borderRadius: `${radius.sheet}px ${radius.sheet}px 0 0`,
      };

  return (
    <div hidden={!isOpen}>
      {!isWide && (
        <div
          className="scrim"
          onClick={returnToMap}
          style={{ background: isPartial ? 'none' : theme.scrim }}
        />
      )}
      <div
        ref={panel}
        data-testid="panel"
        className="panel"
        style={{ ...frame, background: theme.sheet, boxShadow: theme.shadow }}
      >
        {!isWide && <div className="grabber" style={{ color: theme.secondary }} {...handle} />}
        {children}
      </div>
      <div key={usePathname()} className="tap-shield" />
    </div>
  );
}

/** Escape goes back, and closing the panel returns the focus to where it was on the map. */
function useKeyboardAccess(isOpen: boolean) {
  const panel = useRef<HTMLDivElement>(null);
  const opener = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isOpen) opener.current?.focus({ preventScroll: true });
    const remember = ({ target }: FocusEvent) => {
      if (target instanceof HTMLElement && !panel.current?.contains(target)) opener.current = target;
    };
    const escape = (event: KeyboardEvent) =>
      isOpen && event.key === 'Escape' && !event.isComposing && goBack();
    const listeners = new AbortController();
    document.addEventListener('focusin', remember, { signal: listeners.signal });
    // Captured, since text fields stop key events from bubbling.
    document.addEventListener('keydown', escape, { signal: listeners.signal, capture: true });
    return () => listeners.abort();
  }, [isOpen]);
  return panel;
}
