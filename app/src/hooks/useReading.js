// Where a conversation is scrolled to, and which of its messages have been on the screen.
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { markRead } from '../api/calls';
import { refresh } from '../api/queryClient';

const ROOM_ABOVE = 80;
const LOOK_EVERY_MS = 250;
// How much of a message must be on the screen, which is its heading and first line.
const SEEN_HEIGHT = 56;

const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

const measure = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((_x, y, _width, height) => resolve([y, y + height])),
  );

const overlap = ([top, bottom], [otherTop, otherBottom]) =>
  Math.min(bottom, otherBottom) - Math.max(top, otherTop);

/** Gives the props for the screen's scroll view, for each message's bubble and for what follows them. */
export const useReading = ({ data, dataUpdatedAt }) => {
  const isWatched = [useIsFocused(), useInForeground()].every(Boolean);
  const [scroller, foot] = [useRef(), useRef()];
  const atFoot = useRef(false);
  const [bubbles, placed, marked] = [useRef(new Map()), useRef(new Set()), useRef(new Set())];
  const [moved, setMoved] = useState(false);

  const look = useEffectEvent(async () => {
    if (!scroller.current || !foot.current) return;
    const screen = await measure(scroller.current);
    const shows = async (view) => view && overlap(screen, await measure(view)) >= SEEN_HEIGHT;
    atFoot.current = await shows(foot.current);
    const ids = [];
    for (const { id, received, read_at } of data.items) {
      const isNew = received && !read_at && !marked.current.has(id);
      if (isNew && (await shows(bubbles.current.get(id)))) ids.push(id);
    }
    if (ids.length === 0) return;
    for (const id of ids) marked.current.add(id);
    // What fails is tried again at the next look.
    markRead(ids).then(
      () => refresh('messages'),
      () => ids.forEach((id) => marked.current.delete(id)),
    );
  });
  useEffect(() => {
    if (!isWatched) return undefined;
    const timer = setTimeout(() => {
      setMoved(false);
      look();
    }, LOOK_EVERY_MS);
    return () => clearTimeout(timer);
  }, [isWatched, moved, dataUpdatedAt]);

  /** The screen opens at the start, and follows a new message only for a reader who is at the foot. */
  const place = ({ id }, { y }) => {
    if (placed.current.has(id)) return;
    const ids = data.items.map((one) => one.id);
    const hasArrived = ids.indexOf(id) < ids.indexOf(data.startId);
    placed.current.add(id);
    if (id === data.startId || (hasArrived && atFoot.current)) {
      scroller.current.scrollTo({ y: y - ROOM_ABOVE, animated: false });
      atFoot.current = false;
    }
    setMoved(true);
  };

  const onMove = () => setMoved(true);
  return {
    scrolling: { ref: scroller, onScroll: onMove, onLayout: onMove, scrollEventThrottle: 100 },
    foot: { ref: foot, collapsable: false },
    bubble: (message) => ({
      ref: (view) => void bubbles.current.set(message.id, view),
      onLayout: ({ nativeEvent }) => place(message, nativeEvent.layout),
    }),
  };
};
