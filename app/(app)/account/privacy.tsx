export { default } from '@/components/privacy/PrivacyScreen';
