import type { HttpClient } from '../httpClient';
import type { Defect, DefectPage, DefectResolve, DefectResolveResult, paths } from '../schema';

export type DefectQuery = NonNullable<paths['/defects']['get']['parameters']['query']>;

export interface DefectApi {
  listDefects(query: DefectQuery): Promise<DefectPage>;
  getDefect(defectId: string): Promise<Defect>;
  resolveDefect(defectId: string, resolution: DefectResolve): Promise<DefectResolveResult>;
}

export function createDefectApi(http: HttpClient): DefectApi {
  return {
    listDefects: (params) => http.sendRequest({ url: '/defects', params }),
    getDefect: (id) => http.sendRequest({ url: `/defects/${id}` }),
    resolveDefect: (id, data) =>
      http.sendRequest({ method: 'POST', url: `/defects/${id}/resolve`, data }),
  };
}
