export const NO_PROJECTS_TEXT = {
  title: 'No projects yet',
  message: 'A project keeps one job’s sizes, photos and plans together.',
};
