export { default } from '@/components/keptItems/KeptItemsScreen';
