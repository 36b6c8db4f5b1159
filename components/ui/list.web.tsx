import {
  Fragment,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { gutters, type ListProps } from "./list-props";

// In a browser FlashList leaves its recycled rows out of order, which misleads a screen reader, and
// FlatList loses its place while another screen covers it. Here rows stand in numbered slots, in blocks.

const BLOCK_ROWS = 5;
const GUESSED_ROW_HEIGHT = 72;

/** Reports when a child of the list comes within a screen's height of the view, or leaves it. */
function watchNearness(
  child: HTMLElement | null,
  report: (near: boolean, height: number) => void,
): () => void {
  const observer = new IntersectionObserver(
    (changes) => {
      for (const { isIntersecting, boundingClientRect: box } of changes) {
        // A hidden tab has no size at all.
        if (box.width > 0) report(isIntersecting, box.height);
      }
    },
    { root: child?.parentElement, rootMargin: "100% 0px" },
  );
  if (child) observer.observe(child);
  return () => observer.disconnect();
}

/** Rows that are drawn after the first screenful, and only while they are near. Otherwise it keeps their room. */
function Block({ children }: { children: ReactNode[] }): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  const [room, setRoom] = useState<number | null>(children.length * GUESSED_ROW_HEIGHT);
  const rows = useDeferredValue(children);
  useEffect(() => watchNearness(box.current, (near, height) => setRoom(near ? null : height)), []);
  return (
    <div ref={box} className="flex flex-col" style={{ height: room ?? undefined }}>
      {room === null && rows}
    </div>
  );
}

/** The first row's slot. Rows that arrive above it take lower ones, so that the others keep theirs. */
function useFirstSlot(keys: string[], topKey: string | undefined): number {
  const [first, setFirst] = useState({ key: keys[0], topKey, slot: 0 });
  if (first.key === keys[0] && first.topKey === topKey) return first.slot;
  const arrived = first.topKey === topKey ? keys.indexOf(first.key ?? "") : 0;
  const slot = first.slot - Math.max(arrived, 0);
  setFirst({ key: keys[0], topKey, slot });
  return slot;
}

export function List<Row>({
  rows,
  renderRow,
  keyOf,
  topKey,
  onScroll,
  rowsInView = 7,
  ...props
}: ListProps<Row>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const scrolled = useRef(false);
  const end = useRef<HTMLDivElement>(null);
  const reachEnd = useEffectEvent(() => props.onEndReached?.());

  useLayoutEffect(() => {
    if (scrolled.current) scroller.current?.scrollTo({ top: 0 });
    scrolled.current = false;
  }, [topKey]);
  useEffect(() => watchNearness(end.current, (near) => near && reachEnd()), [rows]);

  const firstSlot = useFirstSlot(rows.map(keyOf), topKey);
  const drawn = rows.map((row, place) => (
    <Fragment key={firstSlot + place}>{renderRow(row, place)}</Fragment>
  ));
  const blocks = [];
  for (let first = rowsInView; first < rows.length;) {
    const block = Math.floor((firstSlot + first) / BLOCK_ROWS);
    const next = (block + 1) * BLOCK_ROWS - firstSlot;
    blocks.push(<Block key={`${block} ${topKey}`}>{drawn.slice(first, next)}</Block>);
    first = next;
  }
  return (
    <div
      ref={scroller}
      className="flex min-h-0 flex-1 flex-col overflow-y-auto overflow-x-hidden [&>*]:shrink-0"
      style={gutters(props.clearsFloatingButton)}
      onScroll={({ currentTarget: { scrollTop, clientHeight } }) => {
        scrolled.current = true;
        if (clientHeight > 0) onScroll?.(scrollTop);
      }}
    >
      {props.header}
      {rows.length === 0 ? props.empty : drawn.slice(0, rowsInView)}
      {blocks}
      <div ref={end} />
      {props.footer}
    </div>
  );
}
