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
    map: ({ count, urgentColor }) => ({ count, urgentColor }),
    reduce(cluster, { count, urgentColor }) {
      cluster.count += count;
      cluster.urgentColor ||= urgentColor;
    },
  });
  index.load(
    pins.map((pin) =>
      point([pin.lng, pin.lat], { pin, count: pin.count ?? 1, urgentColor: pin.urgent && pin.color }),
    ),
  );

  return {
    /** The markers to draw. Each stands for one `pin`, or is a cluster of `count`. */
    within: (bounds, zoom) =>
      index
        .getClusters(bounds, Math.round(zoom))
        .map(({ geometry, properties: { pin, count, urgentColor, cluster_id } }) => {
          const [lng, lat] = geometry.coordinates;
          const color = urgentColor || pin?.color;
          return {
            key: `${lng},${lat},${count},${color}`,
            lng,
            lat,
            count,
            color,
            pin,
            clusterId: cluster_id,
          };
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
