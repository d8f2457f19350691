export { CallScreen as default } from '@/components/timeline/call-screen';
