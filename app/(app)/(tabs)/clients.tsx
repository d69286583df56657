export { default } from '@/components/clients/ClientsScreen';
