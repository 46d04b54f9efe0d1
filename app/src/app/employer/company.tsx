export { CompanyEditorScreen as default } from '@/features/companies/editor-screen';
