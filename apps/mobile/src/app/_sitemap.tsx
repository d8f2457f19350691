// Replaces the router's own list of routes, which a link could otherwise open over an alarm.
export { UnknownRoute as default } from '@/components/shell/root-stack';
