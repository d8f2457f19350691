/** In a browser `while_using` means while the tab is open and in view. */
export type LocationAccess = 'always' | 'while_using' | 'approximate' | 'services_off' | 'denied' | 'undetermined';

export function givesPrecisePosition(access: LocationAccess): boolean {
  return access === 'always' || access === 'while_using';
}
