export { default } from '@/components/moodboards/MoodboardsScreen';
