import {buildPage} from '../../../dev/server/pageServer';

/** Builds the page once for all workers, and returns the teardown. */
const setUpPageBuild = async () => {
  const {directory, remove} = await buildPage();
  process.env.LIDWELL_PAGE_BUILD = directory;
  return remove;
};

export default setUpPageBuild;
