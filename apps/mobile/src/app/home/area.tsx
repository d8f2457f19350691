export { AreaScreen as default } from '@/components/area/area-screen';
