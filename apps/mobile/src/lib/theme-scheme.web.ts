import { useSyncExternalStore } from 'react';

// Chromium drops a query's change event if that query is read just after the change. react-native-web's hook reads
// the one it listens to on every render, so text could stay light on a light page. Hence one query for each job.
const [heard, read] = [matchMedia('(prefers-color-scheme: dark)'), matchMedia('(prefers-color-scheme: dark)')];

function subscribe(onChange: () => void): () => void {
  heard.addEventListener('change', onChange);
  return () => heard.removeEventListener('change', onChange);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, () => read.matches);
}
