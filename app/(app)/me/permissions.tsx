export { PermissionsScreen as default } from '@/features/me/PermissionsScreen';
