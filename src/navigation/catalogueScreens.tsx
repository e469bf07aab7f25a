export type CatalogueRoutes = {
  QuestionCatalogue: undefined;
  Checklists: undefined;
  ChecklistEditor: { checklistId: string } | undefined;
  StarterChecklists: undefined;
};

export const catalogueScreens = <></>;
