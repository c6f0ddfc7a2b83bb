const getTripEditRoute = ({ id, draft }) => ['Publish', { tripId: draft.tripId, postId: id }];

/** `getEditRoute` takes the post's `postSources` document and returns the arguments of `navigate`. */
export const POST_KINDS = {
  trip: {
    label: 'Trip story',
    filterLabel: 'Stories',
    icon: 'map-outline',
    getEditRoute: getTripEditRoute,
  },
  tip: { label: 'Tip', filterLabel: 'Tips', icon: 'bulb-outline', getEditRoute: getTripEditRoute },
  template: {
    label: 'Template',
    filterLabel: 'Templates',
    icon: 'albums-outline',
    getEditRoute: ({ draft: { templateId } }) => ['PublishTemplate', { templateId }],
  },
};
