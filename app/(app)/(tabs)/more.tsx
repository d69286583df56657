export { default } from '@/components/account/MoreScreen';
