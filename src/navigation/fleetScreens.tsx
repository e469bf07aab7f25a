export type FleetRoutes = {
  ManagerHome: undefined;
  TruckEditor: { truckId: string } | undefined;
  AssignChecklist: { checklistId: string } | undefined;
  DefectDetail: { defectId: string };
};

export const fleetScreens = <></>;
