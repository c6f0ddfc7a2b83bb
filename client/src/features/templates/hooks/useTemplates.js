import { useEffect } from 'react';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../store/SessionProvider';
import { DRAFT_KEY_PREFIX } from '../../../sync/draftState';
import { isUnavailableError } from '../../social/components/LoadState';
import { fetchTemplate, useGetTemplateQuery } from '../templatesApi';

const LIST_KEY = 'templates';
const PREFETCHED_TEMPLATE_COUNT = 20;

const getCacheKey = (templateId) => `template:${templateId}`;

export const getTemplateDraftKey = (templateId) => DRAFT_KEY_PREFIX + getCacheKey(templateId);

/** A template of several chunks could exceed the size of one device storage value. */
function cacheTemplate(deviceValues, template) {
  deviceValues.setValue(getCacheKey(template.id), template.chunkCount > 1 ? null : template);
}

function cacheTemplateList(deviceValues, database, liveTemplates) {
  const templates = liveTemplates
    .map(({ terms, photoKeys, ...card }) => card)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  for (const { id } of deviceValues.getValue(LIST_KEY) ?? []) {
    if (!templates.some((other) => other.id === id)) deviceValues.setValue(getCacheKey(id), null);
  }
  deviceValues.setValue(LIST_KEY, templates);
  for (const { id, ownerId, revision, chunkCount } of templates.slice(
    0,
    PREFETCHED_TEMPLATE_COUNT,
  )) {
    if (chunkCount > 1 || deviceValues.getValue(getCacheKey(id))?.revision === revision) continue;
    fetchTemplate(database, { templateId: id, userId: ownerId }).then(
      (template) => cacheTemplate(deviceValues, template),
      // Opening the template fetches it again and shows the failure.
      () => {},
    );
  }
}

/** Returns the user's templates without their sections, also offline, or null before the first load. */
export function useOwnTemplates() {
  const { userId, deviceValues } = useSession();
  const { database } = useServices();
  const liveTemplates = useLiveQuery({ path: 'templates', where: [['ownerId', '==', userId]] });
  useEffect(() => {
    if (liveTemplates) cacheTemplateList(deviceValues, database, liveTemplates);
  }, [deviceValues, database, liveTemplates]);
  return useDeviceValue(LIST_KEY)[0];
}

/** Returns `{ template, query }`. The user's own template comes from the device until it loads. */
export function useTemplate({ templateId, postId }) {
  const { userId, deviceValues } = useSession();
  const [cachedTemplate] = useDeviceValue(getCacheKey(templateId));
  const query = useGetTemplateQuery(
    { templateId, postId, userId },
    { skip: !templateId, refetchOnMountOrArgChange: true },
  );
  const { currentData } = query;
  useEffect(() => {
    if (currentData?.ownerId === userId) cacheTemplate(deviceValues, currentData);
  }, [deviceValues, userId, currentData]);
  const template = currentData ?? (postId ? null : cachedTemplate);
  return { query, template: isUnavailableError(query.error) ? null : template };
}
