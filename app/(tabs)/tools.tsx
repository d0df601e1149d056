export { ToolHubScreen as default } from '@/components/tools/ToolHubScreen';
