import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import type { PairedRow } from '../../../domain/pairing';

type RowPosition = Pick<PairedRow, 'sectionIndex' | 'blockIndex'>;

/** A row, and its distance from the top of the viewport. */
type Anchor = RowPosition & { offset: number };

export interface ReadingPosition {
  /** The view around the scroll view. */
  viewportRef: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
  /** The first view of the scrolled content. */
  contentStartRef: RefObject<View | null>;
  /** The pinned toolbar, which covers the top of the viewport. */
  toolbarRef: RefObject<View | null>;
  /** The view of each row, by row index. */
  rowViews: RefObject<(View | null)[]>;
  /** The index of the row that was being read at the last `savePosition`. */
  anchorRowIndex: number;
  /** The row being read, or undefined while the start of the body is still in view. */
  findAnchor: () => Anchor | undefined;
  /** Call before a change of `rows`; the same row is then scrolled back to where it was. */
  savePosition: () => void;
  onContentSizeChange: () => void;
}

function getTop(view: View | null | undefined): number {
  return view?.getBoundingClientRect().top ?? 0;
}

/** The anchor's own row, else the nearest earlier one, since a translation may have fewer blocks. */
function findRowIndex(rows: RowPosition[], anchor: RowPosition): number {
  const rowsUpToAnchor = rows.filter(
    ({ sectionIndex, blockIndex }) =>
      sectionIndex < anchor.sectionIndex ||
      (sectionIndex === anchor.sectionIndex && blockIndex <= anchor.blockIndex),
  );
  return rowsUpToAnchor.length - 1;
}

/** Keeps the reader on the same paragraph when the language changes or the French is toggled. */
export function useReadingPosition(rows: RowPosition[]): ReadingPosition {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentStartRef = useRef<View>(null);
  const toolbarRef = useRef<View>(null);
  const rowViews = useRef<(View | null)[]>([]);
  const savedAnchor = useRef<Anchor>(undefined);
  const [anchorRowIndex, setAnchorRowIndex] = useState(0);

  function findAnchor(): Anchor | undefined {
    const viewportTop = getTop(viewportRef.current);
    const toolbarHeight = toolbarRef.current?.getBoundingClientRect().height ?? 0;
    const offsets = rows.map((_, index) => getTop(rowViews.current[index]) - viewportTop);
    if (offsets.length === 0 || offsets[0] >= toolbarHeight) return undefined;
    const distances = offsets.map(offset => Math.abs(offset - toolbarHeight));
    const rowIndex = distances.indexOf(Math.min(...distances));
    const { sectionIndex, blockIndex } = rows[rowIndex];
    return { sectionIndex, blockIndex, offset: offsets[rowIndex] };
  }

  const restorePosition = useCallback((): void => {
    const anchor = savedAnchor.current;
    const rowView = anchor && rowViews.current[findRowIndex(rows, anchor)];
    if (!anchor || !rowView) return;
    const y = getTop(rowView) - getTop(contentStartRef.current) - anchor.offset;
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [rows]);
  useLayoutEffect(restorePosition, [restorePosition]);

  return {
    viewportRef,
    scrollRef,
    contentStartRef,
    toolbarRef,
    rowViews,
    anchorRowIndex,
    findAnchor,
    savePosition: () => {
      savedAnchor.current = findAnchor();
      setAnchorRowIndex(savedAnchor.current ? findRowIndex(rows, savedAnchor.current) : 0);
    },
    // A native scroll view clamps the first scroll to its old content size, so it is repeated.
    onContentSizeChange: () => {
      restorePosition();
      savedAnchor.current = undefined;
    },
  };
}
