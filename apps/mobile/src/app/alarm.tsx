export { AlarmScreen as default } from '@/components/alarm/alarm-screen';
