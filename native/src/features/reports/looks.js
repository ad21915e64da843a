export const LOOKS = {
  status: { icon: 'radio', tone: 'neutral' },
  situation: { icon: 'eye', tone: 'attention' },
  emergency: { icon: 'alert-triangle', tone: 'danger' },
};

export const isUntaken = (report) => report.type === 'emergency' && !report.takenAt;
