// How results files name the rows that are no candidate, in each of the app's languages. Each is a pattern for a whole
// name, compared after folding, so case, accents and the Arabic or Urdu form of a letter do not count.

const EN = { papers: '( (votes?|ballots?|(ballot )?papers?))?' };
const FR = { total: '((nombre )?total (des? )?|nombre de )?', papers: '(voix|votes?|suffrages|bulletins?)' };
const ES = { total: '(total (de )?(los )?)?', papers: '(votos?|votación|sufragios|papeletas)' };
const AR = {
  total: '(ال)?(مجموع|إجمالي|جملة)',
  count: '((مجموع|إجمالي) )?(عدد )?',
  papers: '(ال)?(أصوات|أوراق|بطاقات)',
};
const UR = { total: '(کل|مجموعی|ٹوٹل)', papers: '(ووٹ|ووٹس|ووٹوں کی (کل )?تعداد)' };
const HI = { total: '(कुल|टोटल)', papers: '(मत|वोट|मतपत्र|(मतों|वोटों) की (कुल )?संख्या)' };

export const LINE_WORDS = {
  spoilt: [
    `(total )?(informal|spoilt|spoiled|invalid|rejected|blank|null|void|over|under)${EN.papers}`,
    `${FR.total}(${FR.papers} )?(nuls|blancs|invalides|rejetés)( (et |ou )?(nuls|blancs))?|${FR.papers} (nul|blanc)`,
    `${ES.total}(${ES.papers} )?(nulos?|en blanco|blancos|inválidos|anulados)`,
    `${AR.count}(${AR.papers} )?(ال)?(باطلة|ملغاة|لاغية|مرفوضة|تالفة|بيضاء|غير (ال)?صحيحة)`,
    `(${UR.total} )?(مسترد|خارج|ضائع|منسوخ)( شدہ)?( ${UR.papers})?`,
    `(${HI.total} )?(अमान्य|अवैध|अस्वीकृत|अविधिमान्य|प्रतिक्षेपित|खारिज|ख़ारिज|रद्द|निरस्त)( ${HI.papers})?`,
  ],
  total: [
    `((grand |sub ?)?totals?( (number |no )?of)?( valid| formal)?|valid|formal)${EN.papers}( cast| polled)?|all votes`,
    `(sous )?(total|totaux)( général)?|${FR.total}(${FR.papers}( valables| valides)?( exprimée?s)?|exprimés)`,
    `totales|suma total|${ES.total}(${ES.papers}( totales| total)?( válid(os|a))?( emitid(os|a))?|válidos)`,
    `${AR.total}( (الكلي|العام))?|${AR.count}${AR.papers}( (الصحيحة|الصالحة|المدلى بها|المعبر عنها))?`,
    `(${UR.total} )?(میزان|مجموعہ|ٹوٹل|تعداد)( کل)?|کل|(${UR.total} )?((درست|صحیح|ڈالے گئے) )?(کل )?${UR.papers}`,
    `(${HI.total} )?(योग|महायोग|जोड़)|${HI.total}|(${HI.total} )?((वैध|मान्य|विधिमान्य|डाले गए) )?(कुल )?${HI.papers}`,
  ],
  others: [
    '(all )?others?( candidates| parties)?|write ?ins?|scattering|remainder',
    '(tous les )?autres( candidats| partis| listes)?',
    'otros( candidatos| partidos)?|(todos los demás|resto de) (candidatos|partidos)|candidat(os|uras) no registrad[oa]s',
    '(ال)?آخرون|أخرى|(بقية|باقي) المرشحين',
    'دیگر( امیدوار| جماعتیں)?|باقی( تمام)? امیدوار',
    'अन्य( उम्मीदवार| दल)?|बाकी( सभी)? उम्मीदवार',
  ],
  remark: [
    'turnout|majority|swing|(total )?(electorate|electors|registered voters)|(ballots|votes) (cast|polled)',
    `${FR.total}((électeurs )?inscrits|votants|abstentions?)|(taux de )?participation`,
    `${ES.total}(electores|votantes|inscritos)|(censo|padrón)( electoral)?|lista nominal|abstención|abstenciones|participación`,
    `${AR.count}(الناخب[وي]ن( المسجل[وي]ن)?|المسجل[وي]ن|المقترع[وي]ن|المصوت[وي]ن)|نسبة (المشاركة|التصويت|الاقتراع)`,
    `(${UR.total} )?(رجسٹرڈ )?ووٹرز|(${UR.total} )?رجسٹرڈ ووٹر?|ٹرن آؤٹ`,
    `(${HI.total} )?(पंजीकृत )?(मतदाता|निर्वाचक)|मतदान प्रतिशत`,
  ],
  none: [
    'none of (the above|these( candidates)?)( nota)?|nota|against all|re ?open nominations( ron)?',
    'aucun de(s| ces) candidats',
    'ninguno de los (anteriores|candidatos)',
    'لا أحد( مما سبق| من المرشحين)?',
    '((ان|مندرجہ بالا) میں سے )?کوئی( بھی)? نہیں',
    '(इनमें|इन में|उपरोक्त में|उपर्युक्त में) से कोई( भी)? नहीं( नोटा| nota)?|नोटा',
  ],
};

/** With a party beside it, one of these is somebody's name. */
export const ALSO_NAMES = 'blank|null|void|over|under|swing|valid|formal|blancos|میزان|योग';
