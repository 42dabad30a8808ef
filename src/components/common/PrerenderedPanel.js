import { startTransition, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * One of several alternative views. A hidden panel mounts after `prerenderDelayMs` and updates in
 * the background, so that showing it needs no render and hiding it keeps its state.
 */
export function PrerenderedPanel({ isVisible, prerenderDelayMs, children }) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), prerenderDelayMs);
    return () => clearTimeout(timer);
  }, [prerenderDelayMs]);
  const deferredChildren = useDeferredValue(children);

  if (!isMounted) return null;
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={[styles.panel, !isVisible && styles.collapsed]}
    >
      {isVisible ? children : deferredChildren}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  // On iOS, display: 'none' deletes the native views, and with them a chart's gesture handlers.
  collapsed: { height: 0 },
});
