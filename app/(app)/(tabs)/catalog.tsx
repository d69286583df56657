export { default } from '@/components/catalog/CatalogScreen';
