import { type ReportedFix, WORST_ACCURACY_M } from '@cpr-alert/core';

import { inTurn, within } from '@/lib/async';

import { type Locator, POSITION_WAIT_MS, toFix } from './types';

const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

let handleFixes: (fixes: ReportedFix[]) => Promise<void> = async () => undefined;
let isStarted = false;
let runningWatch: number | null = null;

/** A browser does not say how precise it is, and some forget a grant, so its last answer stands in for both. */
let lastAnswer: 'precise' | 'coarse' | 'refused' | 'nothing' | null = null;

/** With `maximumAge: 0` a browser vouches for the position as of now, even where it repeats an old timestamp. */
function note({ coords }: GeolocationPosition): ReportedFix {
  const fix = toFix({ coords, timestamp: Date.now() });
  lastAnswer = fix.accuracyM > WORST_ACCURACY_M ? 'coarse' : 'precise';
  return fix;
}

function noteFailure({ code, PERMISSION_DENIED }: GeolocationPositionError): null {
  lastAnswer = code === PERMISSION_DENIED ? 'refused' : (lastAnswer ?? 'nothing');
  return null;
}

function setWatching(isWatching: boolean): void {
  if (runningWatch !== null) navigator.geolocation.clearWatch(runningWatch);
  runningWatch = isWatching
    ? navigator.geolocation.watchPosition((position) => void handleFixes([note(position)]), noteFailure, OPTIONS)
    : null;
}

function askForPosition(): Promise<ReportedFix | null> {
  const options = { ...OPTIONS, timeout: POSITION_WAIT_MS };
  return new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options)
  ).then(note, noteFailure);
}

/** A watch is silent while the browser lies still, so staying fresh takes a new request. */
const currentFix = inTurn(async () => {
  // Beside a running watch, Chromium holds the request back until the position changes.
  setWatching(false);
  const fix = await within(POSITION_WAIT_MS, askForPosition());
  setWatching(isStarted);
  return fix;
});

export const locator: Locator = {
  async readAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state === 'denied') return 'denied';
    if (state === 'prompt' && lastAnswer === null) return 'undetermined';
    if (state === 'granted' && lastAnswer !== 'precise' && lastAnswer !== 'nothing') await currentFix();
    if (lastAnswer === 'refused') return 'denied';
    return lastAnswer === 'coarse' ? 'approximate' : 'while_using';
  },
  async requestAccess() {
    await askForPosition();
  },
  onFixes(handler) {
    handleFixes = handler;
  },
  async start() {
    isStarted = true;
    setWatching(true);
  },
  async stop() {
    isStarted = false;
    setWatching(false);
  },
  currentFix,
  preciseFix: currentFix,
};
