export { FaqScreen as default } from '@/components/more/faq-screen';
