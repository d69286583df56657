export { default } from '@/components/credits/CreditsScreen';
