export { UnknownRoute as default } from '@/components/shell/root-stack';
