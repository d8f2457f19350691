export { AedsScreen as default } from '@/components/aeds/aeds-screen';
