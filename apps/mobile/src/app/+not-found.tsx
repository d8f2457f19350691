export { StartRedirect as default } from '@/components/shell/root-stack';
