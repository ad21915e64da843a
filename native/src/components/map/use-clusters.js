import { point } from '@turf/helpers';
import { useMemo } from 'react';
import Supercluster from 'supercluster';

// Pins still together at this zoom are at one spot.
const LAST_ZOOM = 18;

function clustersOf(pins) {
  const index = new Supercluster({
    extent: 256,
    radius: 52,
    maxZoom: LAST_ZOOM,
    map: ({ count }) => ({ count }),
    reduce: (cluster, { count }) => (cluster.count += count),
  });
  index.load(pins.map((pin) => point([pin.lng, pin.lat], { pin, count: pin.count ?? 1 })));

  return {
    /** The markers to draw. Each stands for one `pin`, or is a cluster of `count`. */
    within: (bounds, zoom) =>
      index
        .getClusters(bounds, Math.round(zoom))
        .map(({ geometry, properties: { pin, count, cluster_id } }) => {
          const [lng, lat] = geometry.coordinates;
          return { key: `${lng},${lat},${count},${pin?.color}`, lng, lat, count, pin, clusterId: cluster_id };
        }),

    /** What tapping a marker leads to: the `zoom` at which it comes apart, or else its `pins`. */
    open({ pin, clusterId }) {
      if (pin) return { pins: [pin] };
      const zoom = index.getClusterExpansionZoom(clusterId);
      if (zoom <= LAST_ZOOM) return { zoom: zoom + 0.4 };
      return { pins: index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.pin) };
    },
  };
}

export const useClusters = (pins) => useMemo(() => clustersOf(pins), [pins]);
