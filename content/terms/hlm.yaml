term: HLM
variants:
  - logement social
  - logements sociaux
  - habitation à loyer modéré
explanations:
  fr: Un logement avec un loyer moins cher, pour les personnes dont les revenus ne dépassent pas une limite.
  en: Housing with a lower rent, for people whose income is not above a limit.
  uk: Соціальне житло з нижчою орендною платою для людей, чиї доходи не перевищують певної межі.
  ar: سكن اجتماعي بإيجار أقل، لمن لا يتجاوز دخلهم حدًا معينًا.
  ps: ټولنیز کور چې کرایه یې لږه وي، د هغو کسانو لپاره چې عاید یې له ټاکلي حد زیات نه وي.
  fa: خانهٔ اجتماعی با کرایهٔ کمتر، برای کسانی که عایدشان از حد معینی بیشتر نیست.
  ti: ኣታዊኦም ካብ ውሱን መጠን ንዘይሓልፍ ሰባት ዝወሃብ፣ ክራዩ ዝሓሰረ ገዛ።
  ru: Социальное жильё с более низкой арендной платой для людей, чьи доходы не превышают определённый предел.
