export interface ProjectDetails {
  name: string;
  client?: string;
  address?: string;
  notes?: string;
}

export interface Project extends ProjectDetails {
  id: string;
  createdAt: string;
  updatedAt: string;
}
