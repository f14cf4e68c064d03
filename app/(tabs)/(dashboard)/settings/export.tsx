export { SpreadsheetScreen as default } from '@/components/settings/SpreadsheetScreen';
