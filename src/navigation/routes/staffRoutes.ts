import { TemplateFormScreen } from '../../screens/staff/TemplateFormScreen';
import { TemplateSendScreen } from '../../screens/staff/TemplateSendScreen';
import { TemplatesScreen } from '../../screens/staff/TemplatesScreen';
import type { RouteTable } from './RouteTable';

export type StaffRouteParams = {
  TodoTemplates: undefined;
  TodoTemplateForm: { templateId?: string };
  TodoTemplateSend: { templateId: string };
};

export const staffRoutes: RouteTable<StaffRouteParams> = {
  TodoTemplates: { getComponent: () => TemplatesScreen },
  TodoTemplateForm: { getComponent: () => TemplateFormScreen, isForm: true },
  TodoTemplateSend: { getComponent: () => TemplateSendScreen, isForm: true },
};
