export { MoodCluesScreen as default } from '@/features/mood-clues/MoodCluesScreen';
